<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/doira"
    android:inset="24%" />
