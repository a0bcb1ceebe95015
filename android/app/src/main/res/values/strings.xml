<resources>
    <string name="app_name">Dawnleaf</string>
</resources>
