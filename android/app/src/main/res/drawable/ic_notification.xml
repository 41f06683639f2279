<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:fillColor="#FFFFFF"
    android:fillType="evenOdd"
    android:pathData="M3,2 L4.5,3.5 L6,2 L7.5,3.5 L9,2 L10.5,3.5 L12,2 L13.5,3.5 L15,2 L16.5,3.5 L18,2 L19.5,3.5 L21,2 L21,13.3 A6,6 0 0 0 13.2,20.8 L12,22 L10.5,20.5 L9,22 L7.5,20.5 L6,22 L4.5,20.5 L3,22 Z M6,7 L6,9 L18,9 L18,7 Z M6,11 L6,13 L14,13 L14,11 Z M6,15 L6,17 L11.5,17 L11.5,15 Z M15,19.1 L16.2,17.9 L17.8,19.5 L21.4,15.9 L22.6,17.1 L17.8,21.9 Z" />
</vector>
