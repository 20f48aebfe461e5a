<!-- From Android 12, the system shows the launcher icon instead. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/niyam_background" />
    <item android:drawable="@drawable/launch_logo" android:gravity="center" />
</layer-list>
