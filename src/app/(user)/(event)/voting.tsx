export { VotingScreen as default } from '@/components/voting/VotingScreen';
