<resources>
    <string name="app_name">帳場</string>
</resources>
