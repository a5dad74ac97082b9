import type { User } from '../api/api-types';
import { apiClient, getResponseData } from '../api/client';

export const STAFF_ROLES = ['editor', 'admin'] as const;

export type RoleAssignment = { email: string; role: (typeof STAFF_ROLES)[number] };

export async function fetchStaff(): Promise<User[]> {
  return (await getResponseData(apiClient.GET('/admin/staff'))).items;
}

/** Adds a staff member, or changes the role of an existing one. */
export function assignRole(assignment: RoleAssignment): Promise<User> {
  return getResponseData(apiClient.POST('/admin/staff', { body: assignment }));
}

export async function removeStaffMember(id: string): Promise<void> {
  await getResponseData(apiClient.DELETE('/admin/staff/{id}', { params: { path: { id } } }));
}
