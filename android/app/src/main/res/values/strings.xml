<resources>
    <string name="app_name">Gyeol</string>
</resources>
