<resources>
    <string name="app_name">Slipstack</string>
</resources>
