<resources>
    <string name="app_name">Yonna Drive</string>
</resources>
