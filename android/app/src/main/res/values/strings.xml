<resources>
  <string name="app_name">Dzifa</string>
</resources>