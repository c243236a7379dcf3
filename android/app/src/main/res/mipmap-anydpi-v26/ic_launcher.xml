<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/pink_bright" />
    <foreground android:drawable="@drawable/ic_launcher_foreground" />
    <monochrome>
        <inset android:drawable="@drawable/doira_monochrome" android:inset="26%" />
    </monochrome>
</adaptive-icon>
