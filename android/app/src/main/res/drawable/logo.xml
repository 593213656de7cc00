<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item>
        <shape>
            <solid android:color="@color/blue" />
            <corners android:radius="22dp" />
        </shape>
    </item>
    <item android:drawable="@drawable/abacus" />
</layer-list>
