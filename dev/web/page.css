@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
@font-face {
  font-family: 'Noto Sans JP';
  font-weight: 400;
  font-display: swap;
  src:
    local('NotoSansCJKjp-Regular'),
    url('../../node_modules/@embedpdf/fonts-jp/fonts/NotoSansJP-Regular.otf');
}
@font-face {
  font-family: 'Noto Sans JP';
  font-weight: 700;
  font-display: swap;
  src:
    local('NotoSansCJKjp-Bold'),
    url('../../node_modules/@embedpdf/fonts-jp/fonts/NotoSansJP-Bold.otf');
}
html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
}
* {
  scrollbar-width: none;
}
