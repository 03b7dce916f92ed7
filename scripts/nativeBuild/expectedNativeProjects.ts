const INFO_PLIST_PATH = 'ios/Inkfold/Info.plist';
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const APP_GROUP_ENTITLEMENT =
    '<key>com.apple.security.application-groups</key><array><string>group.app.inkfold</string>';

/** The text that each generated file must contain, given the build variables in runExpo.ts. */
export const EXPECTED_FRAGMENTS: Record<string, string[]> = {
    'ios/Inkfold.xcodeproj/project.pbxproj': [
        'PRODUCT_BUNDLE_IDENTIFIER = "app.inkfold";',
        'PRODUCT_BUNDLE_IDENTIFIER = "app.inkfold.share-extension";',
        'DEVELOPMENT_TEAM = TEAM123456;',
    ],
    [INFO_PLIST_PATH]: [
        '<key>CFBundleURLSchemes</key><array><string>inkfold</string>',
        '<string>com.googleusercontent.apps.ios-client</string>',
        '<key>CFBundleVersion</key><string>42</string>',
        '<key>NSAllowsArbitraryLoads</key><false/>',
        '<key>UIUserInterfaceStyle</key><string>Automatic</string>',
    ],
    'ios/Inkfold/Inkfold.entitlements': [
        '<key>aps-environment</key>',
        '<key>com.apple.developer.applesignin</key>',
        APP_GROUP_ENTITLEMENT,
    ],
    'ios/Inkfold/Images.xcassets/AppIcon.appiconset/Contents.json': ['App-Icon-1024x1024'],
    'ios/Inkfold/Images.xcassets/SplashScreenLogo.imageset/Contents.json': ['dark_image.png'],
    'ios/SavetoInkfold/ShareExtension-Info.plist': [
        '<key>CFBundleDisplayName</key><string>Save to Inkfold</string>',
        '<key>NSExtensionActivationSupportsText</key><true/>',
        '<key>NSExtensionActivationSupportsWebURLWithMaxCount</key><integer>1</integer>',
    ],
    'ios/SavetoInkfold/ShareExtension.entitlements': [APP_GROUP_ENTITLEMENT],
    'android/app/build.gradle': ["applicationId 'app.inkfold'", 'versionCode 42'],
    [MANIFEST_PATH]: [
        '<data android:scheme="inkfold"/>',
        '<action android:name="android.intent.action.SEND"/><data android:mimeType="text/*"/>',
        'android:launchMode="singleTask"',
        'android:resource="@drawable/notification_icon"',
    ],
    'android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml': ['ic_launcher_monochrome'],
    'android/app/src/main/res/values-night/colors.xml': ['splashscreen_background'],
};

/** Every permission that the app's own manifests request, in alphabetical order. */
export const EXPECTED_PERMISSIONS = [
    {
        filePath: INFO_PLIST_PATH,
        pattern: /<key>(\w+UsageDescription)<\/key>/g,
        // expo-dev-client adds this one, with a build phase that removes it from release builds.
        names: ['NSLocalNetworkUsageDescription'],
    },
    {
        filePath: MANIFEST_PATH,
        pattern: /<uses-permission android:name="([^"]+)"(?![^>]*tools:node="remove")/g,
        names: [
            'android.permission.INTERNET',
            'android.permission.VIBRATE',
            'com.android.vending.BILLING',
        ],
    },
];
