<resources>
  <string name="app_name">Dzifa</string>
  <!-- The path of assets/icon.svg. -->
  <string name="mark_path" translatable="false">M38.5 33H52.4V46.05A11.5 11.5 0 0 0 42 57.5H65A11.5 11.5 0 0 0 54.6 46.05V33.01A21 21 0 0 1 75 54A21 21 0 0 1 54 75H38.5A2.5 2.5 0 0 1 36 72.5V35.5A2.5 2.5 0 0 1 38.5 33ZM49.3 59.7A4.2 4.2 0 0 0 53.5 63.9A4.2 4.2 0 0 0 57.7 59.7Z</string>
</resources>
