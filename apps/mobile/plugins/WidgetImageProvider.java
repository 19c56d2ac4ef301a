package paytide.widget;

import android.Manifest;
import android.content.Intent;
import android.content.pm.PackageManager;
import android.content.pm.ResolveInfo;
import android.net.Uri;
import android.os.ParcelFileDescriptor;
import com.reactnativeandroidwidget.RNWidgetImageProvider;
import java.io.FileNotFoundException;

/** Serves the widget's image, which shows the user's amount, only to apps that display widgets. */
public class WidgetImageProvider extends RNWidgetImageProvider {
  @Override
  public ParcelFileDescriptor openFile(Uri uri, String mode) throws FileNotFoundException {
    if (!isCallerSystemWidgetHost() && !isCallerDefaultLauncher()) {
      throw new FileNotFoundException(getCallingPackage() + " is not a widget host");
    }
    return super.openFile(uri, mode);
  }

  /** Only system apps can hold BIND_APPWIDGET, so a launcher that the user installed lacks it. */
  private boolean isCallerSystemWidgetHost() {
    return getContext().checkCallingPermission(Manifest.permission.BIND_APPWIDGET)
        == PackageManager.PERMISSION_GRANTED;
  }

  /** Any app can declare a home activity, but only the user can make it the default. */
  private boolean isCallerDefaultLauncher() {
    Intent homeIntent = new Intent(Intent.ACTION_MAIN).addCategory(Intent.CATEGORY_HOME);
    PackageManager packageManager = getContext().getPackageManager();
    ResolveInfo launcher =
        packageManager.resolveActivity(homeIntent, PackageManager.MATCH_DEFAULT_ONLY);
    return launcher != null && launcher.activityInfo.packageName.equals(getCallingPackage());
  }
}
