<resources>
    <color name="app_accent">#1E3A8A</color>
    <color name="app_background">#F8FAFC</color>
</resources>
