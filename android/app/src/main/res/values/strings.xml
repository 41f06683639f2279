<resources>
    <string name="app_name">Slipstack</string>
    <string name="share_storage_full">Couldn’t save. Free up some space on this device, then share again.</string>
</resources>
