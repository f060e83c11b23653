<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="160" android:viewportHeight="160">
    <group android:translateX="30" android:translateY="30">
        <path android:fillColor="#FFFFFF" android:pathData="M25,19h16a6,6 0 0 1 6,6v16a6,6 0 0 1 -6,6h-16a6,6 0 0 1 -6,-6v-16a6,6 0 0 1 6,-6zM59,19h16a6,6 0 0 1 6,6v16a6,6 0 0 1 -6,6h-16a6,6 0 0 1 -6,-6v-16a6,6 0 0 1 6,-6zM25,53h16a6,6 0 0 1 6,6v16a6,6 0 0 1 -6,6h-16a6,6 0 0 1 -6,-6v-16a6,6 0 0 1 6,-6z" />
        <path android:fillColor="#FFC53D" android:pathData="M59,53h16a6,6 0 0 1 6,6v16a6,6 0 0 1 -6,6h-16a6,6 0 0 1 -6,-6v-16a6,6 0 0 1 6,-6z" />
        <path android:fillColor="#3F2A00" android:pathData="M58.5,67.5l2.8,-2.8l3.7,3.7l7.7,-7.7l2.8,2.8l-10.5,10.5z" />
    </group>
</vector>
