<resources>
    <color name="background">#1C1C1E</color>
    <color name="link">#64B2FF</color>
</resources>
