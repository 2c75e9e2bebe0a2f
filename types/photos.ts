/** A photo in a form. One that was just picked holds its JPEG as `base64`, and has no file until the form is saved. */
export type Photo = { path: string; base64?: string };
