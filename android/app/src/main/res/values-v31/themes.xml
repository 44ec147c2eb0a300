<resources>
    <style name="Theme.Rowbeam" parent="Base.Theme.Rowbeam">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/launch_mark</item>
        <item name="android:windowSplashScreenBackground">@color/background</item>
    </style>
</resources>
