import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from './run-expo.mts';

const CONFIG_FILES = ['app.config.js', 'app.json', 'assets', 'package.json', 'plugins'];

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'CAMERA',
  'INTERNET',
  'VIBRATE',
];

const EXPECTED_IOS_PERMISSIONS = [
  'BluetoothAlways',
  'Camera',
  // The development client adds this one, and removes it from a release build.
  'LocalNetwork',
  'LocationWhenInUse',
  'PhotoLibrary',
];

type ReadProjectFile = (file: string) => string;

/** Generates the native projects, without and with Firebase files, and asserts their settings. */
export function checkProjects(): void {
  const directory = mkdtempSync(path.join(tmpdir(), 'outlap-prebuild-'));
  const readProjectFile: ReadProjectFile = (file) =>
    readFileSync(path.join(directory, file), 'utf8');
  try {
    for (const file of CONFIG_FILES) cpSync(file, path.join(directory, file), { recursive: true });
    symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'), 'junction');

    generateProjects(directory);
    checkAndroidProject(readProjectFile);
    checkIosProject(readProjectFile);

    writeFileSync(
      path.join(directory, 'GoogleService-Info.plist'),
      '<plist version="1.0"><dict/></plist>',
    );
    writeFileSync(path.join(directory, 'google-services.json'), '{}');
    generateProjects(directory);
    assert.match(readProjectFile('ios/Outlap/AppDelegate.swift'), /FirebaseApp\.configure\(\)/);
    assert.match(readProjectFile('android/app/build.gradle'), /com\.google\.firebase\.crashlytics/);
  } finally {
    rmSync(directory, { recursive: true });
  }
  console.log('The native projects have the expected permissions, storage and Firebase settings.');
}

function generateProjects(directory: string): void {
  const prebuild = runExpo(['prebuild', directory, '--no-install', '--clean'], {});
  assert.equal(prebuild.status, 0, prebuild.stderr);
}

function checkAndroidProject(readProjectFile: ReadProjectFile): void {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  const permissions = manifest
    .split('\n')
    .filter((line) => line.includes('<uses-permission') && !line.includes('tools:node="remove"'))
    .map((line) => /android\.permission\.(\w+)/.exec(line)?.[1]);
  assert.deepEqual(permissions, EXPECTED_ANDROID_PERMISSIONS);
  assert.doesNotMatch(manifest, /_LOCATION" android:maxSdkVersion/);
  assert.match(readProjectFile('android/gradle.properties'), /AsyncStorage_db_size_in_MB=/);
}

function checkIosProject(readProjectFile: ReadProjectFile): void {
  const infoPlist = readProjectFile('ios/Outlap/Info.plist');
  const permissions = [...infoPlist.matchAll(/<key>NS(\w+)UsageDescription/g)].map(
    (match) => match[1],
  );
  assert.deepEqual(permissions, EXPECTED_IOS_PERMISSIONS);
  assert.match(infoPlist, /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
  assert.doesNotMatch(readProjectFile('ios/Outlap/AppDelegate.swift'), /Firebase/);
}
