<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/page" />
    <item android:width="96dp" android:height="96dp" android:drawable="@drawable/logo" android:gravity="center" />
</layer-list>
