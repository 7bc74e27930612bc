export function countCorrectAnswers(answers: { isCorrect: boolean }[]): number {
  return answers.filter((answer) => answer.isCorrect).length;
}
