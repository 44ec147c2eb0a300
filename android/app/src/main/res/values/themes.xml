<resources>
    <style name="Base.Theme.Rowbeam" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- The text cursor and selection handles. -->
        <item name="colorAccent">@color/link</item>
        <item name="android:colorBackground">@color/background</item>
        <!-- The default adds an underline and padding to every TextInput. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="android:statusBarColor">@android:color/transparent</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
    </style>

    <style name="Theme.Rowbeam" parent="Base.Theme.Rowbeam" />
</resources>
