// A customer with no appointment, whose next visit falls due in a week.
export async function customerWithDueVisit({make}) {
  const customer = await make.customer();
  const designer = await make.designer({displayName: 'Bora'});
  await make.visit(customer, designer);
  const {items} = await customer.get('/hair-records');
  await designer.put(`/hair-records/${items[0].id}/details`, {
    nextVisitWeeks: 1,
  });
  return {customer, designer};
}
