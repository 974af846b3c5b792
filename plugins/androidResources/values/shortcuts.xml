<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="shortcut_search">Search</string>
  <string-array name="shortcut_search_synonyms">
    <item>search</item>
    <item>find</item>
  </string-array>
  <string name="shortcut_watchlist">Watchlist</string>
  <string-array name="shortcut_watchlist_synonyms">
    <item>watchlist</item>
    <item>my watchlist</item>
    <item>my list</item>
  </string-array>
  <string name="shortcut_resume">Resume</string>
  <string-array name="shortcut_resume_synonyms">
    <item>resume</item>
    <item>resume watching</item>
    <item>continue watching</item>
  </string-array>
  <string name="shortcut_upload">Wi-Fi upload</string>
  <string-array name="shortcut_upload_synonyms">
    <item>upload</item>
    <item>Wi-Fi upload</item>
    <item>upload videos</item>
  </string-array>
</resources>
