<resources>
    <string name="app_name">Tallywell</string>
</resources>
