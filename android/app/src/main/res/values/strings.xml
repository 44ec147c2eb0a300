<resources>
    <string name="app_name">Rowbeam</string>
</resources>
