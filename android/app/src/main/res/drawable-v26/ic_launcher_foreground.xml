<!-- A launcher shows the middle two thirds of an adaptive icon. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/abacus"
    android:inset="19%" />
