<resources>
    <string name="app_name">Torenwacht</string>
</resources>
