<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/brand" />
    <foreground>
        <inset android:drawable="@drawable/nest" android:inset="16%" />
    </foreground>
    <monochrome>
        <inset android:drawable="@drawable/nest" android:inset="16%" />
    </monochrome>
</adaptive-icon>
