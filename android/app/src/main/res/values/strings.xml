<resources>
    <string name="app_name">Choba</string>
</resources>
