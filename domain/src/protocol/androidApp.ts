/** The `applicationId` in android/app/build.gradle. */
export const ANDROID_PACKAGE_NAME = 'com.wristpoint.app';

/** The one-time product in Play Console. */
export const PREMIUM_PRODUCT_ID = 'premium';
