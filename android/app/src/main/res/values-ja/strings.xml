<resources>
    <string name="app_name">よんなードライブ</string>
</resources>
