export function EditProfileSectionScreen(): null {
  return null;
}
