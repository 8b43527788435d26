<resources>
    <string name="app_name">Tilim</string>
</resources>
