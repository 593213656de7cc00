.workbench {
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #e6ebf0;
  color: #333;
  font:
    14px/1.5 'Noto Sans JP',
    sans-serif;
}
.workbench .phone,
.workbench aside {
  height: min(844px, 100vh - 40px);
}
.workbench .phone {
  flex: none;
  display: grid;
  place-items: center;
  width: 390px;
  overflow: hidden;
  border: 10px solid #222;
  border-radius: 28px;
  background: #f5f5f5;
}
.workbench iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
.workbench aside {
  width: 330px;
  overflow: auto;
}
.workbench h1 {
  font-size: 20px;
  margin: 0;
}
.workbench h2 {
  font-size: 15px;
  margin: 20px 0 8px;
}
.workbench button,
.workbench details {
  display: block;
  box-sizing: border-box;
  width: 100%;
  margin-bottom: 8px;
  padding: 8px 12px;
  border: 1px solid #d0d7de;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}
.workbench button:hover {
  border-color: #1976d2;
}
.workbench b {
  color: #1565c0;
}
.workbench small {
  display: block;
  color: #616161;
}
.workbench pre {
  white-space: pre-wrap;
  font: inherit;
}
.workbench [role='alert'] {
  color: #c62828;
}
