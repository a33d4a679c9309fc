* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: #f5f5f5;
  color: #272727;
  font:
    15px/1.45 Pretendard,
    system-ui,
    sans-serif;
  word-break: keep-all;
  overflow-wrap: anywhere;
}
h1 {
  padding: 20px 16px;
  background: linear-gradient(90deg, #7284fd, #93d9f4);
  color: #161b33;
  font-size: 18px;
  text-align: center;
}
h2 {
  color: #384684;
  font-size: 18px;
}
main,
form,
section {
  display: grid;
  gap: 12px;
}
main {
  max-width: 480px;
  margin: auto;
  padding: 16px;
}
section {
  padding: 16px;
  border-radius: 14px;
  background: #fff;
  box-shadow: 0 1px 4px rgba(0, 0, 0, 0.1);
}
dl div {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 10px 0;
  border-top: 1px solid #e6e6e6;
}
dt,
.note {
  color: #535353;
}
.note,
.outcome {
  text-align: center;
}
.total {
  color: #0b5cdd;
  font-size: 20px;
  font-weight: bold;
}
.test {
  padding: 12px;
  border-radius: 10px;
  background: #fff2c5;
  color: #983a08;
  font-weight: bold;
}
.outcome {
  padding: 32px 16px;
}
.mark {
  width: 64px;
  margin: auto;
  border-radius: 32px;
  background: #fff2c5;
  color: #983a08;
  font-size: 30px;
  font-weight: bold;
  line-height: 64px;
}
.mark.paid {
  background: #ddfbdf;
  color: #176420;
}
button {
  min-height: 48px;
  border: 1px solid #4f5fdb;
  border-radius: 12px;
  background: #fff;
  color: #4f5fdb;
  font: inherit;
  font-weight: bold;
  cursor: pointer;
}
button[value='paid'] {
  border: 0;
  background: linear-gradient(90deg, #4f5fdb, #1477a8);
  color: #fff;
}
button:active {
  opacity: 0.7;
}
