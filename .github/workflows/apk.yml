name: APK

on:
    push:
        branches: [main]
    workflow_dispatch:

permissions:
    contents: read

concurrency:
    group: apk-${{ github.ref }}
    cancel-in-progress: true

jobs:
    build:
        # This runner comes with the Android SDK.
        runs-on: ubuntu-latest
        timeout-minutes: 60
        env:
            EXPO_PUBLIC_STORE: test
        steps:
            - uses: actions/checkout@v4
            - uses: actions/setup-node@v4
              with:
                  node-version: 22
                  cache: npm
            - uses: actions/setup-java@v4
              with:
                  distribution: temurin
                  java-version: 17
            - run: npm run setup
            - run: npx expo prebuild --platform android --no-install
            - name: Build the release APK
              working-directory: android
              # The template's memory limits are too low for a release build with lint.
              run: ./gradlew :app:assembleRelease -PreactNativeArchitectures=arm64-v8a,armeabi-v7a,x86_64 "-Dorg.gradle.jvmargs=-Xmx4g -XX:MaxMetaspaceSize=1g"
            - name: Check that it has no network or storage permission
              run: |
                  aapt2=$(find "$ANDROID_HOME/build-tools" -name aapt2 | sort -V | tail -n 1)
                  "$aapt2" dump permissions android/app/build/outputs/apk/release/app-release.apk > permissions.txt
                  cat permissions.txt
                  if grep -E 'INTERNET|EXTERNAL_STORAGE' permissions.txt; then exit 1; fi
            - uses: actions/upload-artifact@v4
              with:
                  name: nodepick-apk
                  path: android/app/build/outputs/apk/release/app-release.apk
                  if-no-files-found: error
