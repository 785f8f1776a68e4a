import type { Block, Member } from '../../src/api/members';
import type { Team } from '../../src/api/teams';
import { Collection, getPage } from './Collection';
import { createProblem, createFieldProblem, type Router } from './Router';

/** The organization's teams, members and blocks. The first member is the caller. */
export interface Directory {
  teams: Collection<Team>;
  members: Collection<Member>;
  blocks: Collection<Block>;
}

function createDirectory(): Directory {
  const orgId = 'organization-1';
  const createdAt = new Date().toISOString();
  const teams = new Collection<Team>('team', () => ({
    orgId,
    name: 'Sales',
    memberCount: 0,
    createdAt,
  }));
  const members = new Collection<Member>('member', () => ({
    orgId,
    alias: 'BlueFox',
    avatar: 'fox',
    role: 'employee',
    teamId: 'team-1',
    teamName: 'Sales',
    joinedAt: createdAt,
  }));
  teams.add();
  teams.add({ name: 'Support' });
  members.add({ role: 'hr' });
  members.add({ alias: 'CalmOwl', teamId: 'team-2', teamName: 'Support' });
  return {
    teams,
    members,
    blocks: new Collection<Block>('block', () => ({ alias: null, createdAt })),
  };
}

function registerTeamRoutes(
  router: Router,
  { teams, members }: Directory,
): void {
  const listMembers = (teamId: string): Member[] =>
    members.items.filter(member => member.teamId === teamId);

  router.route('get', '/teams', () => ({
    items: teams.items.map(team => ({
      ...team,
      memberCount: listMembers(team.id).length,
    })),
  }));
  router.route('post', '/teams', ({ body }) => {
    if (teams.items.some(({ name }) => name === body.name)) {
      throw createFieldProblem('name', 'A team with that name already exists.');
    }
    return teams.add(body);
  });
  router.route('patch', '/teams/{id}', ({ path, body }) =>
    Object.assign(teams.find(path.id), body),
  );
  router.route('delete', '/teams/{id}', ({ path, query: { moveToTeamId } }) => {
    for (const member of listMembers(path.id)) {
      if (!moveToTeamId) {
        throw createFieldProblem(
          'moveToTeamId',
          'Choose another team for this team’s members.',
        );
      }
      Object.assign(member, {
        teamId: moveToTeamId,
        teamName: teams.find(moveToTeamId).name,
      });
    }
    teams.remove(path.id);
  });
}

function registerMemberRoutes(
  router: Router,
  { teams, members, blocks }: Directory,
): void {
  router.route(
    'get',
    '/members',
    ({ query: { search, teamId, role, cursor } }) => {
      const matches = members.items.filter(
        member =>
          member.alias.toLowerCase().includes(search?.toLowerCase() ?? '') &&
          (!teamId || member.teamId === teamId) &&
          (!role || member.role === role),
      );
      return { ...getPage(matches, cursor), totalCount: matches.length };
    },
  );
  router.route('patch', '/members/{id}', ({ path, body }) => {
    const member = members.find(path.id);
    if (
      member.role === 'hr' &&
      body.role !== 'hr' &&
      members.items.filter(({ role }) => role === 'hr').length === 1
    ) {
      throw createProblem(409, 'lastHrAdmin', {
        detail: 'Make someone else an HR admin first.',
      });
    }
    return Object.assign(member, body, {
      teamName: teams.find(body.teamId ?? member.teamId).name,
    });
  });
  router.route('delete', '/members/{id}', ({ path }) => {
    blocks.add({ alias: members.find(path.id).alias });
    members.remove(path.id);
  });
  router.route('post', '/members/removals', () => {
    blocks.add();
  });
  router.route('get', '/blocks', () => blocks.toPage());
  router.route('delete', '/blocks/{id}', ({ path }) => blocks.remove(path.id));
  router.route('post', '/blocks/lift', () => undefined);
}

export function registerDirectoryRoutes(router: Router): Directory {
  const directory = createDirectory();
  registerTeamRoutes(router, directory);
  registerMemberRoutes(router, directory);
  return directory;
}
