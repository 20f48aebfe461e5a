<resources>
    <string name="app_name">Niyam</string>
</resources>
