export const MAIN_ACCOUNTS = {
  customer: {email: 'jiwoo@gyeol.example', label: 'Customer'},
  designer: {email: 'seoyeon@gyeol.example', label: 'Designer'},
  pendingDesigner: {email: 'dahye@gyeol.example', label: 'Designer, pending'},
  moderator: {email: 'moderator@gyeol.example', label: 'Moderator'},
};
