<!-- Android 7 has no adaptive icons. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item>
        <shape android:shape="oval">
            <solid android:color="@color/pink_bright" />
        </shape>
    </item>
    <item>
        <inset android:drawable="@drawable/doira" android:inset="6dp" />
    </item>
</layer-list>
