<!-- The small icon of notifications, which JavaScript refers to by name. Its strokes are thicker than the logo's. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.4"
        android:scaleY="0.4"
        android:translateX="2.4"
        android:translateY="0.14">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M24,2 A22,22 0 0 0 2,24 C2,38 17,52 22.2,56.6 A2.7,2.7 0 0 0 25.8,56.6 C31,52 46,38 46,24 A22,22 0 0 0 24,2 Z M24,7 A17,17 0 0 0 24,41 A17,17 0 0 0 24,7 Z M28.31,25.3 L36.93,25.3 A13,13 0 0 1 34.07,32.23 L27.97,26.13 Z M26.13,27.97 L32.23,34.07 A13,13 0 0 1 25.3,36.93 L25.3,28.31 Z M22.7,28.31 L22.7,36.93 A13,13 0 0 1 15.77,34.07 L21.87,27.97 Z M20.03,26.13 L13.93,32.23 A13,13 0 0 1 11.07,25.3 L19.69,25.3 Z M19.69,22.7 L11.07,22.7 A13,13 0 0 1 13.93,15.77 L20.03,21.87 Z M21.87,20.03 L15.77,13.93 A13,13 0 0 1 22.7,11.07 L22.7,19.69 Z M25.3,19.69 L25.3,11.07 A13,13 0 0 1 32.23,13.93 L26.13,20.03 Z M27.97,21.87 L34.07,15.77 A13,13 0 0 1 36.93,22.7 L28.31,22.7 Z" />
    </group>
</vector>
