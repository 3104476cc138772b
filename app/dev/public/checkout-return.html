<!doctype html>
<title>Returning to Dayleaf</title>
<script>
  parent.postMessage('checkout-returned', location.origin);
</script>
