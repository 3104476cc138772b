import android.content.Intent
import android.net.Uri
import android.os.Bundle
import androidx.appcompat.app.AlertDialog
import androidx.appcompat.app.AppCompatActivity

/** Opened by Health Connect. It starts no JavaScript, so it needs no session and no unlocked app. */
class PermissionsRationaleActivity : AppCompatActivity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    val dialog = AlertDialog.Builder(this)
      .setTitle(R.string.health_rationale_title)
      .setMessage(R.string.health_rationale_message)
      .setPositiveButton(android.R.string.ok, null)
      .setOnDismissListener { finish() }
    val policyUrl = getString(R.string.privacy_policy_url)
    if (policyUrl.isNotEmpty()) {
      dialog.setNeutralButton(R.string.privacy_policy_label) { _, _ ->
        startActivity(Intent(Intent.ACTION_VIEW, Uri.parse(policyUrl)))
      }
    }
    dialog.show()
  }
}
