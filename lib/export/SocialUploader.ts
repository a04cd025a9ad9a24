export type SocialUploader = object;
