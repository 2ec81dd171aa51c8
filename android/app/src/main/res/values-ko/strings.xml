<resources>
    <string name="app_name">결</string>
</resources>
