<resources>
    <string name="app_name">Trimheight</string>
</resources>
