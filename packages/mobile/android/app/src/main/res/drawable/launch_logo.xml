<!-- The logo inside the 192 dp circle to which Android 12 clips a launch screen's icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group
        android:scaleX="2"
        android:scaleY="2"
        android:translateX="96"
        android:translateY="84.7">
        <path
            android:fillColor="@color/accent"
            android:fillType="evenOdd"
            android:pathData="M24,2 A22,22 0 0 0 2,24 C2,38 17,52 22.2,56.6 A2.7,2.7 0 0 0 25.8,56.6 C31,52 46,38 46,24 A22,22 0 0 0 24,2 Z M24,8.5 A15.5,15.5 0 0 0 24,39.5 A15.5,15.5 0 0 0 24,8.5 Z M27.42,24.75 L36.48,24.75 A12.5,12.5 0 0 1 33.35,32.29 L26.95,25.89 Z M25.89,26.95 L32.29,33.35 A12.5,12.5 0 0 1 24.75,36.48 L24.75,27.42 Z M23.25,27.42 L23.25,36.48 A12.5,12.5 0 0 1 15.71,33.35 L22.11,26.95 Z M21.05,25.89 L14.65,32.29 A12.5,12.5 0 0 1 11.52,24.75 L20.58,24.75 Z M20.58,23.25 L11.52,23.25 A12.5,12.5 0 0 1 14.65,15.71 L21.05,22.11 Z M22.11,21.05 L15.71,14.65 A12.5,12.5 0 0 1 23.25,11.52 L23.25,20.58 Z M24.75,20.58 L24.75,11.52 A12.5,12.5 0 0 1 32.29,14.65 L25.89,21.05 Z M26.95,22.11 L33.35,15.71 A12.5,12.5 0 0 1 36.48,23.25 L27.42,23.25 Z" />
    </group>
</vector>
