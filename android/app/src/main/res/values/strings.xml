<resources>
    <string name="app_name">Doira</string>
</resources>
