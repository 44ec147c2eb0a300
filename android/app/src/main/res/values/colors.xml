<resources>
    <color name="background">#F2F2F7</color>
    <color name="link">#005FC7</color>
    <color name="primary">#0A6FE0</color>
</resources>
