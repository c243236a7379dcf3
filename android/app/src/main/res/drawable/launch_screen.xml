<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/blush" />
    <item
        android:width="144dp"
        android:height="144dp"
        android:drawable="@drawable/doira"
        android:gravity="center" />
</layer-list>
