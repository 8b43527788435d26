<resources>
    <color name="app_accent">#F5C451</color>
    <color name="app_background">#040814</color>
</resources>
