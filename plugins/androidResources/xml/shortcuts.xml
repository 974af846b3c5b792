<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <capability android:name="actions.intent.GET_THING">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="kinora://search{?query}" />
      <parameter android:name="thing.name" android:key="query" />
    </intent>
  </capability>

  <!-- A feature that no shortcut below is bound to is taken as the name of a title. -->
  <capability android:name="actions.intent.OPEN_APP_FEATURE">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="kinora://title{?name}" />
      <parameter android:name="feature" android:key="name" />
    </intent>
  </capability>

  <shortcut
    android:shortcutId="search"
    android:icon="@drawable/shortcut_search"
    android:shortcutShortLabel="@string/shortcut_search">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="kinora://search"
      android:targetPackage="APPLICATION_ID"
      android:targetClass="APPLICATION_ID.MainActivity" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/shortcut_search_synonyms" />
    </capability-binding>
  </shortcut>

  <shortcut
    android:shortcutId="watchlist"
    android:icon="@drawable/shortcut_watchlist"
    android:shortcutShortLabel="@string/shortcut_watchlist">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="kinora://watchlist"
      android:targetPackage="APPLICATION_ID"
      android:targetClass="APPLICATION_ID.MainActivity" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/shortcut_watchlist_synonyms" />
    </capability-binding>
  </shortcut>

  <shortcut
    android:shortcutId="resume"
    android:icon="@drawable/shortcut_resume"
    android:shortcutShortLabel="@string/shortcut_resume">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="kinora://resume"
      android:targetPackage="APPLICATION_ID"
      android:targetClass="APPLICATION_ID.MainActivity" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/shortcut_resume_synonyms" />
    </capability-binding>
  </shortcut>

  <shortcut
    android:shortcutId="upload"
    android:icon="@drawable/shortcut_upload"
    android:shortcutShortLabel="@string/shortcut_upload">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="kinora://upload"
      android:targetPackage="APPLICATION_ID"
      android:targetClass="APPLICATION_ID.MainActivity" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/shortcut_upload_synonyms" />
    </capability-binding>
  </shortcut>
</shortcuts>
