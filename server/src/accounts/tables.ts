export interface MemberTables {
  noMemberTablesYet?: never;
}
