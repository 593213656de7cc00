<!-- The same drawing as src/components/Logo.tsx. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <path
        android:pathData="M24,21h48a6,6 0 0 1 6,6v42a6,6 0 0 1 -6,6h-48a6,6 0 0 1 -6,-6v-42a6,6 0 0 1 6,-6z"
        android:strokeColor="#ffffff"
        android:strokeWidth="4" />
    <path
        android:pathData="M18,40h60"
        android:strokeColor="#ffffff"
        android:strokeWidth="3" />
    <path
        android:pathData="M32,21v54M48,21v54M64,21v54"
        android:strokeColor="#ffffff"
        android:strokeWidth="1.5" />
    <path
        android:pathData="M25,28l5,-4h4l5,4l-5,4h-4zM41,34l5,-4h4l5,4l-5,4h-4zM57,28l5,-4h4l5,4l-5,4h-4zM25,46l5,-4h4l5,4l-5,4h-4zM25,68l5,-4h4l5,4l-5,4h-4zM41,46l5,-4h4l5,4l-5,4h-4zM41,55l5,-4h4l5,4l-5,4h-4zM57,59l5,-4h4l5,4l-5,4h-4zM57,68l5,-4h4l5,4l-5,4h-4z"
        android:fillColor="#ffffff" />
</vector>
