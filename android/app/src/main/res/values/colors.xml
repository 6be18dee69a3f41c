<resources>
  <color name="splashscreen_background">#0B1B2B</color>
  <color name="iconBackground">#0B1B2B</color>
  <color name="colorPrimary">#BF4A22</color>
</resources>