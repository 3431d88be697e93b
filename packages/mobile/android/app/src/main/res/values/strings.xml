<resources>
    <string name="app_name">Spokewatch</string>
</resources>
